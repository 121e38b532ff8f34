export const drafts = {
  removedElsewhere_one: 'অন্য ডিভাইসে “{{title}}” থেকে একটি টেক সরানো হয়েছে।',
  removedElsewhere_other: 'অন্য ডিভাইসে “{{title}}” থেকে {{count}}টি টেক সরানো হয়েছে।',
  bringBack: 'ফিরিয়ে আনুন',
  recovered: '“{{name}}” মাঝপথে থেমে গিয়েছিল। এটি “{{title}}” পর্বে সুরক্ষিত আছে।',
  open: 'খুলুন',
  notImported: '“{{name}}” ইমপোর্ট করা যায়নি। {{reason}}',
  onlyHere: 'শুধু এই ডিভাইসে',
  deletedElsewhere: 'অন্য জায়গায় মোছা হয়েছে, তবে এখানে নতুন কাজ আছে',
  deleteMessage: 'এর নতুন টেকগুলি শুধু এই ডিভাইসে আছে, সেগুলিও মুছে যাবে।',
};
